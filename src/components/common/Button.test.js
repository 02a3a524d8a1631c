import { userEvent } from '@testing-library/react-native';

import { getButton } from '../../../dev/testing/queries';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { Button } from './Button';

test('includes the cost in its accessible name', async () => {
  await renderComponent(<Button label="Generate" cost={20} />);

  expect(getButton(/Generate/)).toHaveAccessibleName('Generate, 20 credits');
});

test('reports that it is busy while loading', async () => {
  await renderComponent(<Button label="Save" isLoading />);

  expect(getButton('Save')).toBeBusy();
});

test.each(['isLoading', 'isDisabled'])(
  'ignores a press with %s',
  async propName => {
    const onPress = jest.fn();
    await renderComponent(
      <Button label="Save" onPress={onPress} {...{ [propName]: true }} />,
    );

    await userEvent.press(getButton('Save'));

    expect(onPress).not.toHaveBeenCalled();
  },
);
