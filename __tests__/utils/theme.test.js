import {PALETTES} from '../../src/utils/theme';

// Relative luminance, as WCAG 2 defines it.
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries(PALETTES))(
  'all text of the %s theme has a contrast of 4.5',
  (name, colors) => {
    const contrasts = ['text', 'secondaryText', 'accent', 'danger'].flatMap(
      foreground =>
        ['background', 'surface', 'accentSurface'].map(background =>
          getContrast(colors[foreground], colors[background]),
        ),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
