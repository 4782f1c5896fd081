export interface CalendarEntry {
  title: string;
  location: string;
  notes: string | null;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
}

export interface Calendar {
  /** Opens the system's event editor filled with `entry`. The user saves or discards it there. */
  openEventEditor(entry: CalendarEntry): Promise<void>;
}
