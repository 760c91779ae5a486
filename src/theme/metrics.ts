export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export const RADIUS = 8;
export const TOUCH_TARGET = 44;
/** The page's side margin. */
export const GUTTER = 20;
/** The widest that a list grows. */
export const COLUMN_WIDTH = 760;
/** The widest that a dialog or a short form grows. */
export const FORM_WIDTH = 480;
/** From this width: a sidebar, two text columns, and Related as a side panel. */
export const WIDE_WIDTH = 900;
export const PANEL_WIDTH = 380;
export const CONTENTS_WIDTH = 280;
