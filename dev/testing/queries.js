import { screen } from '@testing-library/react-native';

export const getButton = name => screen.getByRole('button', { name });

export const findButton = name => screen.findByRole('button', { name });

export const queryButton = name => screen.queryByRole('button', { name });

/** Returns the layout direction that `element` inherits from its nearest `DirectionView`. */
export function getLayoutDirection(element) {
  const { parent } = element;
  return parent.props.dir ?? getLayoutDirection(parent);
}
