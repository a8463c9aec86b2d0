/** All that a home widget knows. */
export interface WidgetContent {
  lines: { name: string; figure: string; negative: boolean }[];
  emptyText: string;
}

export interface HomeScreen {
  /** Stores the snapshot, and asks the system to redraw the widgets. */
  showInWidgets(content: WidgetContent): Promise<void>;
  /** Null is the default icon. */
  setIcon(name: string | null): Promise<void>;
  iconChangeClosesApp: boolean;
}
