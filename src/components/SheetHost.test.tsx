import {renderElement} from '@test/render';
import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {Button} from './Button';
import {Sheet} from './Sheet';
import {SheetHost} from './SheetHost';

function ScreenWithOpenSheet({isModal}: {isModal: boolean}) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <SheetHost>
      <Button label="Close" onPress={() => setIsOpen(false)} />
      <Sheet isOpen={isOpen} isModal={isModal} onClose={jest.fn()} />
    </SheetHost>
  );
}

it('hides the screen below a modal sheet from screen readers', () => {
  renderElement(<ScreenWithOpenSheet isModal />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('keeps the screen below a non-modal sheet accessible', () => {
  renderElement(<ScreenWithOpenSheet isModal={false} />);

  expect(screen.getByRole('button')).toBeOnTheScreen();
});

it('makes the screen accessible again when the sheet closes', () => {
  renderElement(<ScreenWithOpenSheet isModal />);

  fireEvent.press(screen.getByText('Close', {includeHiddenElements: true}));

  expect(screen.getByRole('button')).toBeOnTheScreen();
});
