.viewfinder {
  display: grid;
  flex: 1;
  place-items: center;
  container-type: size;
  background: radial-gradient(#39464f, #151c22);

  p {
    display: grid;
    place-items: center;
    box-sizing: border-box;
    width: min(68cqw, 52cqh);
    aspect-ratio: 210 / 297;
    margin: 0;
    padding: 6cqmin;
    overflow: hidden;
    background: #f2f0ea;
    color: #566563;
    text-align: center;
    rotate: -2deg;
  }
}

.cropper {
  --rc-drag-handle-size: 22px;
  --rc-drag-handle-mobile-size: 22px;
  --rc-drag-handle-bg-colour: #5eead4;
  position: absolute;
  inset: 0;
  z-index: 20;
  display: flex;
  flex-direction: column;
  background: #0b1014;
  color: #eef3f3;

  h2 {
    margin: 20px 0 0;
    font-size: 17px;
    text-align: center;
  }

  .stage {
    display: grid;
    flex: 1;
    place-items: center;
    margin: 24px;
    container-type: size;
  }

  canvas {
    display: block;
    max-width: 100cqw;
    max-height: 100cqh;
  }

  .ReactCrop__drag-handle {
    border-radius: 50%;
  }

  /* Room for a thumb around each handle. */
  .ReactCrop__drag-handle::before {
    content: '';
    position: absolute;
    inset: -12px;
  }

  footer {
    display: flex;
    gap: 8px;
    padding: 0 16px 16px;
  }

  button {
    flex: 1;
    min-height: 46px;
    border: 0;
    border-radius: 12px;
    background: #212b33;
    color: inherit;
    font: inherit;
    font-weight: 600;
  }

  button:last-child {
    background: #5eead4;
    color: #0b2422;
  }
}
