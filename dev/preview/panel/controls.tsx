import {useId, type PropsWithChildren, type ReactNode} from 'react';
import glyphs from '@react-native-vector-icons/fontawesome/glyphmaps/FontAwesome.json';

type IconName = keyof typeof glyphs;

export function Icon({name}: {name: IconName}) {
  return (
    <i className="icon" aria-hidden>
      {String.fromCodePoint(glyphs[name])}
    </i>
  );
}

interface CardProps {
  icon: IconName;
  title: string;
  aside?: ReactNode;
}

export function Card({
  icon,
  title,
  aside,
  children,
}: PropsWithChildren<CardProps>) {
  return (
    <section className="card" aria-label={title}>
      <header>
        <Icon name={icon} />
        <h2>{title}</h2>
        {aside}
      </header>
      {children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({label, isOn, onChange}: SwitchProps) {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly (readonly [value: Value, label: string])[];
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const name = useId();
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      {options.map(([option, text]) => (
        <label key={option}>
          <input
            type="radio"
            name={name}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {text}
        </label>
      ))}
    </div>
  );
}
