import { render, screen } from '@testing-library/react-native';
import { initializeI18n } from '../../app/i18n';
import { SelectField } from './SelectField';

it('tells TalkBack the selected option', () => {
  initializeI18n('en');
  const options = [{ value: 'steel', label: 'Daesung Steel' }];

  render(<SelectField label="Crew" options={options} value="steel" onChange={() => {}} />);

  expect(screen.getByLabelText('Crew: Daesung Steel')).toBeOnTheScreen();
});
