import { lazy } from "react";

// Loaded on demand, to keep it out of the website's first download.
export const QrCodeSvg = lazy(() => import("react-native-qrcode-svg"));
