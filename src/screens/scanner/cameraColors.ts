import { COLORS } from '../../ui/colors';

/** The camera is dark in both colour schemes. */
export const CAMERA_BACKGROUND = COLORS.dark.background;

/** `CAMERA_BACKGROUND` at this opacity gives white text a contrast of 4.5 over a white scene. */
export const SCRIM_OPACITY = 0.6;
