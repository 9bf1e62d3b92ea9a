import type { ComponentType } from 'react';

/** Each file in sections/ exports one of these as `section`. */
export interface PanelSection {
  title: string;
  /** Sections appear in ascending order. */
  order: number;
  Content: ComponentType;
}
