const WIDTH = 1200;
const HEIGHT = 800;
const PIN_OFFSETS = [-210, -70, 70, 210];

/** Draws a DIP package on a bench mat, as a stand-in for a photograph. */
export function drawChipPhoto(
  marking: string,
  matColor: string,
): {base64: string; width: number; height: number} {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH,
    height: HEIGHT,
  });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('the browser provides no 2d canvas context');
  }

  context.fillStyle = matColor;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.translate(WIDTH / 2, HEIGHT / 2);
  context.fillStyle = '#CBD5E1';
  PIN_OFFSETS.forEach(offset => context.fillRect(offset - 24, -190, 48, 380));
  context.fillStyle = '#18181B';
  context.roundRect(-300, -135, 600, 270, 16);
  context.fill();
  context.fillStyle = '#E4E4E7';
  context.font = 'bold 84px monospace';
  context.textAlign = 'center';
  context.fillText(marking, 0, 28, 540);

  return {
    base64: canvas.toDataURL('image/jpeg', 0.8).split(',')[1],
    width: WIDTH,
    height: HEIGHT,
  };
}
