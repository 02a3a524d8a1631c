import { act, screen, userEvent } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getButton, queryButton } from '../../../dev/testing/queries';
import { renderComponent } from '../../../dev/testing/renderComponent';
import {
  ContextMenuProvider,
  useContextMenu,
} from '../../context/ContextMenuContext';
import { OverlayProvider } from '../../context/OverlayContext';
import { Button } from './Button';
import { OverlayHost } from './OverlayHost';
import { RenameSheet } from './RenameSheet';

const RenamableItem = ({ onSave }) => {
  const openContextMenu = useContextMenu();
  const [isRenaming, setIsRenaming] = useState(false);
  const items = [
    { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
  ];

  return (
    <>
      <Button
        label="More"
        onPress={event => openContextMenu({ items, event })}
      />
      <RenameSheet
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename chat"
        label="Name"
        initialValue="Budget"
        maxLength={10}
        onSave={onSave}
      />
    </>
  );
};

async function openRenameSheet() {
  await userEvent.press(getButton('More'));
  await userEvent.press(screen.getByRole('menuitem', { name: 'Rename' }));
}

async function renderOpenSheet() {
  const onSave = jest.fn().mockResolvedValue();
  await renderComponent(
    <GestureHandlerRootView>
      <OverlayProvider>
        <ContextMenuProvider>
          <OverlayHost>
            <RenamableItem onSave={onSave} />
          </OverlayHost>
        </ContextMenuProvider>
      </OverlayProvider>
    </GestureHandlerRootView>,
  );
  await openRenameSheet();
  return { onSave };
}

test('closes a menu when an item is selected', async () => {
  await renderOpenSheet();

  expect(
    screen.queryByRole('menuitem', { includeHiddenElements: true }),
  ).toBeNull();
});

test('hides the screen from screen readers while a sheet is open', async () => {
  await renderOpenSheet();

  expect(queryButton('More')).toBeNull();
});

test('closes a sheet when its backdrop is pressed', async () => {
  await renderOpenSheet();

  await userEvent.press(getButton('Dismiss'));

  expect(screen.queryByText('Rename chat')).toBeNull();
});

test('resets the form of a sheet on each opening', async () => {
  await renderOpenSheet();
  await userEvent.paste(screen.getByLabelText('Name'), 'Draft');
  await userEvent.press(getButton('Cancel'));

  await openRenameSheet();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Budget');
});

describe('Android back', () => {
  const listeners = new Set();
  const pressBack = () =>
    act(() => [...listeners].some(listener => listener()));
  let platformMock;

  beforeEach(() => {
    platformMock = jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
  });

  afterEach(() => platformMock.restore());

  test('closes the sheet instead of the screen', async () => {
    await renderOpenSheet();

    const isHandled = await pressBack();

    expect(isHandled).toBe(true);
    expect(screen.queryByText('Rename chat')).toBeNull();
  });

  test('reaches the navigator once the sheet is closed', async () => {
    await renderOpenSheet();
    await pressBack();

    expect(await pressBack()).toBe(false);
  });
});

describe('RenameSheet', () => {
  test('saves the trimmed name', async () => {
    const { onSave } = await renderOpenSheet();
    await userEvent.paste(screen.getByLabelText('Name'), ' بجٹ ');

    await userEvent.press(getButton('Save'));

    expect(onSave).toHaveBeenCalledWith('بجٹ');
  });

  test.each(['  ', 'Monthly budget'])('disables Save for "%s"', async name => {
    await renderOpenSheet();

    await userEvent.paste(screen.getByLabelText('Name'), name);

    expect(getButton('Save')).toBeDisabled();
  });

  test('stays open and shows a failed save', async () => {
    const { onSave } = await renderOpenSheet();
    onSave.mockRejectedValue({ code: 'network_error' });

    await userEvent.press(getButton('Save'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Check your connection.',
    );
  });
});
