import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { BarTextScope } from './BarTextScope';
import { Button } from './Button';

test('text scales to 200% outside a bar', async () => {
  await renderComponent(<Button label="Restore" />);

  expect(screen.getByText('Restore')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('text scales to 130% inside a bar', async () => {
  await renderComponent(
    <BarTextScope>
      <Button label="Restore" />
    </BarTextScope>,
  );

  expect(screen.getByText('Restore')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
