import { useState } from 'react';
import { useStore } from '../../src/hooks/useStore';

export const Section = ({ title, children }) => (
  <section>
    <h2>{title}</h2>
    {children}
  </section>
);

export function Toggle({ world, name, label, isInverted = false, onToggled }) {
  const value = useStore(world, state => state[name]);
  function toggle() {
    world.update({ [name]: !value });
    onToggled?.();
  }
  return (
    <label>
      <input type="checkbox" checked={value !== isInverted} onChange={toggle} />{' '}
      {label}
    </label>
  );
}

/** Applies each keystroke. `apply` returns whether the text could be used. */
export function LiveField({ label, initialText = '', problem, apply }) {
  const [isValid, setIsValid] = useState(true);
  return (
    <div>
      <label>
        {label}
        <input
          type="text"
          defaultValue={initialText}
          onChange={event => setIsValid(apply(event.target.value.trim()))}
        />
      </label>
      {!isValid && <div className="problem">{problem}</div>}
    </div>
  );
}
