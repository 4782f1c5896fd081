import type { ComponentType } from "react";
import type { FirebaseClient } from "../api/client";
import type { ThemePreference } from "../stores/preferencesStore";
import type { Calendar } from "./calendar";
import type { MediaStore } from "./mediaStore";
import type { PhotoPicker } from "./photoPicker";
import type { PushRegistrar } from "./pushRegistrar";

export interface NetworkMonitor {
  /** Calls `onChange` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(onChange: (isConnected: boolean) => void): () => void;
}

export interface MapViewProps {
  lat: number;
  lng: number;
  /** Draws a circle of this radius and zooms to fit it. */
  radiusKm?: number;
}

/** Values are wall-clock strings, `yyyy-mm-dd` or `HH:mm`, so the phone's time zone never changes them. */
export interface DateTimePickerProps {
  title: string;
  mode: "date" | "time";
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface DocumentSharing {
  printHtml(html: string): Promise<void>;
  /** Renders `html` to a PDF and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, csv: string): Promise<void>;
}

/** What the entry point hands to `<App>`. */
export interface AppServices {
  firebase: FirebaseClient;
  /** The operator's pages. */
  links: { privacyPolicyUrl: string; supportUrl: string };
  network: NetworkMonitor;
  mediaStore: MediaStore;
  photoPicker: PhotoPicker;
  pushRegistrar: PushRegistrar;
  documentSharing: DocumentSharing;
  calendar: Calendar;
  /** Applies `theme` to what the system draws for the app, such as Android's date dialog. */
  setNativeTheme(theme: ThemePreference): void;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
