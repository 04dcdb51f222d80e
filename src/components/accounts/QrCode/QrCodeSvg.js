export { default as QrCodeSvg } from "react-native-qrcode-svg";
