import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AmountForm } from '@/components/card/AmountForm';

function SpendForm({ balanceMinor, onSave }) {
  return (
    <AmountForm
      label="Amount"
      currency="USD"
      refusalOf={(minor) => (minor > balanceMinor ? 'More than the balance' : null)}
      preview={(minor = 0) => `Leaves ${balanceMinor - minor}`}
      saveLabel="Save"
      onSave={onSave}
    />
  );
}

async function submitAmount(amount) {
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
  await act(async () => fireEvent(screen.getByLabelText('Amount'), 'submitEditing'));
}

test('a saved amount is not validated against the updated balance', async () => {
  const onSave = jest.fn();
  render(<SpendForm balanceMinor={3000} onSave={onSave} />);
  await submitAmount('20');
  screen.rerender(<SpendForm balanceMinor={1000} onSave={onSave} />);
  expect(screen.getByText('Leaves 1000')).toBeOnTheScreen();
});

test('a second submit after a successful save is ignored', async () => {
  const onSave = jest.fn();
  render(<SpendForm balanceMinor={3000} onSave={onSave} />);
  await submitAmount('5');
  await submitAmount('5');
  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a failed save can be retried', async () => {
  const onSave = jest.fn().mockRejectedValueOnce(new Error('Storage write failed.'));
  render(<SpendForm balanceMinor={3000} onSave={onSave} />);
  await submitAmount('5');
  await submitAmount('5');
  expect(onSave).toHaveBeenCalledTimes(2);
});
