import { ChipChoice } from '../ChipChoice';

const NEEDS = [
  { value: 'stay', title: 'I stay seated' },
  { value: 'transfer', title: 'I can transfer' },
];

export function WheelchairChoice(props) {
  return <ChipChoice label="Wheelchair need" options={NEEDS} wrap {...props} />;
}
