import { useState } from 'react';

import { Button } from './Button';

/** The first `count` items as `children(item)`, and a button titled `more` for as many again. */
export function FewAtATime({ items, count, more, children }) {
  const [shown, setShown] = useState(count);
  return (
    <>
      {items.slice(0, shown).map((item) => children(item))}
      {items.length > shown && (
        <Button title={more} look="quiet" onPress={() => setShown(shown + count)} />
      )}
    </>
  );
}
