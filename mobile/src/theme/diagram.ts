import { font } from './typography';

/** In diagram units, of which a diagram is 100 wide. */
export const DIAGRAM_LABEL_TYPE = { fontFamily: font.mono, fontSize: 4.4 } as const;

export const diagramSize = { minHeight: 120, pageHeight: 200, thumbnailWidth: 72, thumbnailHeight: 50 } as const;
