import { darkColors, lightColors } from '@teamcase/domain/palette';

export const sizes = { touch: 48, gutter: 16, gap: 10, readable: 760, dialog: 520, dialogFrom: 600 };
export const radii = { sheet: 16, card: 16, button: 16, input: 12, pill: 999 };

export const typography = {
  title: { fontSize: 25, lineHeight: 31, fontWeight: '800' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  large: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

export const lightTheme = { dark: false, colors: lightColors, sizes, radii };
export const darkTheme = { dark: true, colors: darkColors, sizes, radii };

/** For styled parts: `background-color: ${color('card')};` */
export const color = (name) => (props) => props.theme.colors[name];
