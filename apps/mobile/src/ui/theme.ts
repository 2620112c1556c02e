import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Colours, LIGHT } from './tokens';

export const ColoursContext = createContext(LIGHT);

export const useColours = (): Colours => use(ColoursContext);

/** A hook for styles that depend on the theme, made once for each. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
) {
  const made = new Map<Colours, Styles>();
  const stylesFor = (colours: Colours) => {
    const styles = made.get(colours) ?? StyleSheet.create(build(colours));
    made.set(colours, styles);
    return styles;
  };
  return function useStyles(): Styles {
    return stylesFor(useColours());
  };
}
