import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {ReactCrop} from 'react-image-crop';
import 'react-image-crop/dist/ReactCrop.css';
import {onBackPress} from './back_button';
import './scan.css';

const WHOLE = {unit: '%', x: 0, y: 0, width: 100, height: 100};
const LEAST_SIDE = 24;

const HANDLES = {
  cropArea: 'Area to keep',
  nwDragHandle: 'Top left corner',
  nDragHandle: 'Top edge',
  neDragHandle: 'Top right corner',
  eDragHandle: 'Right edge',
  seDragHandle: 'Bottom right corner',
  sDragHandle: 'Bottom edge',
  swDragHandle: 'Bottom left corner',
  wDragHandle: 'Left edge',
};

function drawTurned(canvas, photo, quarterTurns) {
  const sides = [photo.width, photo.height];
  [canvas.width, canvas.height] = quarterTurns % 2 ? sides.reverse() : sides;
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.drawImage(photo, -photo.width / 2, -photo.height / 2);
}

function cutOut(canvas, {x, y, width, height}) {
  const across = percent => Math.ceil((percent * canvas.width) / 100);
  const down = percent => Math.ceil((percent * canvas.height) / 100);
  const cut = new OffscreenCanvas(across(width), down(height));
  cut.getContext('2d').drawImage(canvas, -across(x), -down(y));
  return cut.convertToBlob({type: 'image/jpeg', quality: 0.95});
}

export function Cropper({photo, onClose}) {
  const canvas = useRef(null);
  const [area, setArea] = useState(WHOLE);
  const [quarterTurns, setQuarterTurns] = useState(0);

  useEffect(() => onBackPress(() => onClose(null)), [onClose]);
  useLayoutEffect(
    () => drawTurned(canvas.current, photo, quarterTurns),
    [photo, quarterTurns],
  );

  function rotate() {
    setQuarterTurns(quarterTurns + 1);
    setArea(WHOLE);
  }

  return (
    <div className="cropper" role="dialog" aria-label="Crop the page">
      <h2>Crop the page</h2>
      <div className="stage">
        <ReactCrop
          crop={area}
          onChange={(_, inPercent) => setArea(inPercent)}
          minWidth={LEAST_SIDE}
          minHeight={LEAST_SIDE}
          ariaLabels={HANDLES}
          keepSelection>
          <canvas ref={canvas} />
        </ReactCrop>
      </div>
      <footer>
        <button onClick={() => onClose(null)}>Cancel</button>
        <button onClick={rotate}>Rotate</button>
        <button onClick={() => onClose(cutOut(canvas.current, area))}>
          Done
        </button>
      </footer>
    </div>
  );
}
