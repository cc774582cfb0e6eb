/** The app's design tokens, for the e-mails and pages that the server renders. */
export const COLORS = {
  light: {
    background: '#F4F4F1',
    surface: '#FFFFFF',
    text: '#14171A',
    secondaryText: '#4C535A',
    accent: '#FFD21F',
    danger: '#8F1D12',
    dangerFill: '#FDE7E4',
    warning: '#654300',
    warningFill: '#FFF0C7',
  },
  dark: {
    background: '#101214',
    surface: '#24282C',
    text: '#FFFFFF',
    secondaryText: '#B4BAC0',
    accent: '#FFD21F',
    danger: '#FFB4AB',
    dangerFill: '#45140F',
    warning: '#FFDD8A',
    warningFill: '#3A2A00',
  },
} as const;

export const FONT_FAMILY = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
