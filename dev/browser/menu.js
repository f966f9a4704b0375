import {useEffect, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import {onBackPress} from './back_button';

const ITEM_HEIGHT = 44;
const LONG_PRESS_MS = 600;

function Popup({anchor, sections, onClose}) {
  useEffect(() => onBackPress(onClose), [onClose]);
  const phone = document.getElementById('phone');
  const below =
    anchor.getBoundingClientRect().bottom - phone.getBoundingClientRect().top;
  const lowest = phone.clientHeight - ITEM_HEIGHT * sections.flat().length - 12;
  const top = Math.max(56, Math.min(below, lowest));
  return createPortal(
    <div className="menu-backdrop" onClick={onClose}>
      <div className="menu" role="menu" style={{top}}>
        {sections.map(items => (
          <div role="group" key={items[0].title}>
            {items.map(({title, destructive, onPress}) => (
              <button
                key={title}
                role="menuitem"
                className={destructive ? 'destructive' : ''}
                onClick={() => onPress()}>
                {title}
              </button>
            ))}
          </div>
        ))}
      </div>
    </div>,
    phone,
  );
}

export function Menu({label, sections, children}) {
  const [anchor, setAnchor] = useState(null);
  const open = event => {
    event.preventDefault();
    setAnchor(event.currentTarget);
  };
  const timer = useRef(null);
  const hold = ({currentTarget}) => {
    timer.current = setTimeout(setAnchor, LONG_PRESS_MS, currentTarget);
  };
  const letGo = () => clearTimeout(timer.current);
  return (
    <>
      {label ? (
        <button
          className="menu-anchor"
          aria-label={label}
          aria-haspopup="menu"
          onClick={open}>
          {children}
        </button>
      ) : (
        <div
          className="menu-anchor"
          onContextMenu={open}
          onPointerDown={event => event.button === 0 && hold(event)}
          onPointerMove={letGo}
          onPointerUp={letGo}
          onPointerCancel={letGo}
          onTouchEnd={event => anchor && event.preventDefault()}>
          {children}
        </div>
      )}
      {anchor && (
        <Popup
          anchor={anchor}
          sections={sections}
          onClose={() => setAnchor(null)}
        />
      )}
    </>
  );
}
