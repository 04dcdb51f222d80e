const light = {
  background: "#F6F7FC",
  backgroundGradient: ["#E6E1FD", "#DDEFFB"],
  surface: "#FFFFFF",
  surfaceMuted: "#ECEFF6",
  border: "#E3E7F3",
  inputBorder: "#848FA6",
  text: "#101B2E",
  textMuted: "#55627A",
  primary: "#5B43E8",
  primaryMuted: "#EEEBFE",
  onPrimary: "#FFFFFF",
  primaryGradient: ["#7257F5", "#5B43E8"],
  accent: "#116B87",
  accentMuted: "#E0F2F7",
  success: "#17703F",
  successMuted: "#E2F5E9",
  warning: "#8A5200",
  warningMuted: "#FFF1D6",
  danger: "#B92B32",
  dangerMuted: "#FDE9EA",
  overlay: "rgba(16, 27, 46, 0.5)",
  shadow: "rgba(40, 36, 110, 0.06)",
  // Signatures, QR codes and documents are dark on white in every theme.
  paper: "#FFFFFF",
  onPaper: "#101B2E",
  onPaperMuted: "#55627A",
};

const dark = {
  ...light,
  background: "#0F1728",
  backgroundGradient: ["#251F55", "#112E47"],
  surface: "#18233C",
  surfaceMuted: "#222E4A",
  border: "#283554",
  inputBorder: "#6C7A9B",
  text: "#EDF0F8",
  textMuted: "#A5B1CA",
  primary: "#A99BFF",
  primaryMuted: "#2A2A5E",
  onPrimary: "#14103A",
  primaryGradient: ["#B9AEFF", "#A99BFF"],
  accent: "#6FD0E8",
  accentMuted: "#123748",
  success: "#7ADBA0",
  successMuted: "#143A2C",
  warning: "#F7C566",
  warningMuted: "#3F3116",
  danger: "#FF9B9F",
  dangerMuted: "#45202B",
  overlay: "rgba(4, 8, 18, 0.7)",
  shadow: "rgba(0, 0, 0, 0.18)",
};

const highContrast = {
  ...dark,
  background: "#000000",
  backgroundGradient: ["#000000", "#000000"],
  surface: "#0A0A0F",
  surfaceMuted: "#23232E",
  border: "#9A9AB0",
  inputBorder: "#FFFFFF",
  text: "#FFFFFF",
  textMuted: "#E0E0EA",
  primary: "#D3CBFF",
  primaryMuted: "#261F58",
  onPrimary: "#000000",
  primaryGradient: ["#D3CBFF", "#D3CBFF"],
  accent: "#8FE6FA",
  accentMuted: "#062C38",
  success: "#93F0B6",
  successMuted: "#072D19",
  warning: "#FFD98A",
  warningMuted: "#332400",
  danger: "#FFB8BB",
  dangerMuted: "#3F0D12",
  overlay: "rgba(0, 0, 0, 0.85)",
  onPaperMuted: "#3A4458",
};

export const palettes = { light, dark, highContrast };

export const logoColors = ["#7257F5", "#1B98B8", "#A99BFF"];

/**
 * @param {"neutral" | "primary" | "accent" | "success" | "warning" | "danger"} tone
 * @returns The names of the colour tokens for `tone`.
 */
export function getToneTokens(tone) {
  return tone === "neutral"
    ? { foreground: "textMuted", background: "surfaceMuted" }
    : { foreground: tone, background: `${tone}Muted` };
}
