import type { ChecklistRoom } from "@commonkeep/domain/inspections/checklist";
import type { IconName } from "../ui/Icon";

export const ROOM_ICONS: Record<ChecklistRoom["id"], IconName> = {
  safety: "shield-checkmark",
  kitchen: "restaurant",
  bathroom: "water",
  living_areas: "bed",
  whole_home: "home",
};
