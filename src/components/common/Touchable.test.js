import { screen, userEvent } from '@testing-library/react-native';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet } from 'react-native';

import { getButton } from '../../../dev/testing/queries';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { RadioRow } from './RadioRow';
import { SegmentedControl } from './SegmentedControl';
import { Touchable } from './Touchable';

const MIN_TOUCH_TARGET = 44;
const LABEL = 'Light';
const OPTIONS = [{ value: 'light', label: LABEL, icon: Sun }];

const SELECTION_CONTROLS = [
  ['Chip', 'button', <Chip label={LABEL} onPress={jest.fn()} />],
  ['Checkbox', 'checkbox', <Checkbox label={LABEL} onChange={jest.fn()} />],
  ['RadioRow', 'radio', <RadioRow title={LABEL} onPress={jest.fn()} />],
  [
    'a text segment',
    'radio',
    <SegmentedControl options={OPTIONS} onChange={jest.fn()} />,
  ],
  [
    'an icon segment',
    'radio',
    <SegmentedControl options={OPTIONS} onChange={jest.fn()} isIconOnly />,
  ],
];

function getTouchTargetHeight({ props: { style, hitSlop = 0 } }) {
  const { minHeight, height = minHeight } = StyleSheet.flatten(style);
  return height + (hitSlop.top ?? hitSlop) + (hitSlop.bottom ?? hitSlop);
}

test.each([
  ...SELECTION_CONTROLS,
  ['a small Button', 'button', <Button label={LABEL} size="small" />],
  [
    'a small IconButton',
    'button',
    <IconButton icon={Sun} label={LABEL} size={28} />,
  ],
])(
  '%s is a named %s with a 44 dp touch target',
  async (_description, role, element) => {
    await renderComponent(element);

    const control = screen.getByRole(role, { name: LABEL });
    expect(getTouchTargetHeight(control)).toBeGreaterThanOrEqual(
      MIN_TOUCH_TARGET,
    );
  },
);

test.each(SELECTION_CONTROLS)(
  '%s gives a selection haptic',
  async (_description, role, element) => {
    const { services } = await renderComponent(element);

    await userEvent.press(screen.getByRole(role));

    expect(services.haptics.trigger).toHaveBeenCalledWith('selection');
  },
);

test('a long press gives a medium impact', async () => {
  const { services } = await renderComponent(
    <Touchable aria-label={LABEL} onLongPress={jest.fn()} />,
  );

  await userEvent.longPress(getButton(LABEL));

  expect(services.haptics.trigger).toHaveBeenCalledWith('impactMedium');
});
