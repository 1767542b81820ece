import { render, screen } from '@testing-library/react-native';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

it('stretches the secondary button to the height of the row', () => {
  render(
    <ButtonRow secondary={<Button label="PDF" variant="secondary" onPress={() => {}} />}>
      <Button label="Submit and lock" onPress={() => {}} />
    </ButtonRow>,
  );

  expect(screen.getByRole('button', { name: 'PDF' })).toHaveStyle({ flexGrow: 1 });
});
