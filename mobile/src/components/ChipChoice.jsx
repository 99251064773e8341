import { Chip } from './Chip';
import { Row } from './Row';
import { SideScroller } from './SideScroller';

/** One choice among `options`, each `{value, title, icon}`. It scrolls, or with `wrap` wraps. */
export function ChipChoice({ label, options, value, onChange, wrap }) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      title={option.title}
      icon={option.icon}
      chosen={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  const Group = wrap ? Row : SideScroller;
  return (
    <Group role="radiogroup" aria-label={label} gap="sm" {...(wrap && { wrap })}>
      {chips}
    </Group>
  );
}
