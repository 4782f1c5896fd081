import type { Category } from "@commonkeep/domain/common/trades";
import type { IconName } from "../ui/Icon";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  plumbing: "water-outline",
  electrical: "flash-outline",
  hvac: "thermometer-outline",
  appliance: "cube-outline",
  structural: "business-outline",
  doors_windows: "key-outline",
  roofing: "home-outline",
  pests: "bug-outline",
  grounds: "leaf-outline",
  pool: "help-buoy-outline",
  elevator: "swap-vertical-outline",
  cleaning: "trash-outline",
  safety: "shield-outline",
  other: "construct-outline",
};
