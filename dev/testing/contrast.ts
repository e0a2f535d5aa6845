/** Returns the WCAG contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getRelativeLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}
