import { THRILL_LABELS } from '../../../../core/placeCategories';
import { ChipChoice } from '../ChipChoice';
import { Field } from '../Field';
import { Section } from '../Section';

const THRILLS = [1, 2, 3].map((value) => ({ value, title: THRILL_LABELS[value] }));
const PARTIES = [
  { value: false, title: 'No children' },
  { value: true, title: 'With children' },
];
const MEALS = [
  { value: 'quick', title: 'Quick bite' },
  { value: 'sitDown', title: 'Sit-down meal' },
  { value: 'none', title: 'No meal' },
];

/** `answers` are the preferences, with the child's `height` as it was typed. */
export function Questions({ answers, arrivals, heightError, onChange }) {
  const choice = (name, label, options) => ({
    label,
    options,
    value: answers[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  return (
    <>
      <Section title="When will you arrive?">
        <ChipChoice {...choice('arrival', 'Arrival time', arrivals)} />
      </Section>
      <Section title="How much thrill?">
        <ChipChoice wrap {...choice('thrill', 'Thrill level', THRILLS)} />
      </Section>
      <Section title="Are children coming?">
        <ChipChoice wrap {...choice('withChildren', 'Children', PARTIES)} />
        {answers.withChildren && (
          <Field
            label="Shortest child's height in cm"
            hint="Leave it empty to keep to rides with no height limit."
            error={heightError}
            value={answers.height}
            onChangeText={(height) => onChange({ height })}
            inputMode="decimal"
            maxLength={5}
          />
        )}
      </Section>
      <Section title="What about a meal?">
        <ChipChoice wrap {...choice('dining', 'Dining', MEALS)} />
      </Section>
    </>
  );
}
