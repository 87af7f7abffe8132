const WIDTH = 600;
const HEIGHT = 1000;
const SIGN = { x: 160, y: 215, width: 280, height: 360 };

/** Returns a JPEG data URI of a sign with `signText`, or of a wall if it is blank. */
export function drawSignPhoto(signText: string): string {
  const lines = signText.split('\n').filter(line => line.trim() !== '');
  const canvas = Object.assign(document.createElement('canvas'), {
    width: WIDTH,
    height: HEIGHT,
  });
  const context = canvas.getContext('2d')!;
  if (lines.length > 0) {
    drawBackground(context, ['#5B87B5', '#8FB0CE', '#A9BFCB', '#3E4A38']);
    drawSign(context, lines);
  } else {
    drawBackground(context, ['#CFC9BF', '#ABA59B']);
  }
  return canvas.toDataURL('image/jpeg', 0.8);
}

function drawBackground(
  context: CanvasRenderingContext2D,
  colors: string[]
): void {
  const gradient = context.createLinearGradient(0, 0, 0, HEIGHT);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color)
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);
}

function drawSign(context: CanvasRenderingContext2D, lines: string[]): void {
  const { x, y, width, height } = SIGN;
  context.fillStyle = '#7C8388';
  context.fillRect(WIDTH / 2 - 9, y, 18, HEIGHT);
  context.fillStyle = '#F8F7F3';
  context.roundRect(x, y, width, height, 18);
  context.fill();

  context.strokeStyle = context.fillStyle = '#C0262B';
  context.lineWidth = 5;
  context.beginPath();
  context.roundRect(x + 11, y + 11, width - 22, height - 22, 10);
  context.stroke();

  const lineHeight = (height - 60) / lines.length;
  context.font = `700 ${Math.min(56, lineHeight * 0.7)}px Arial, sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  lines.forEach((line, index) =>
    context.fillText(
      line,
      WIDTH / 2,
      y + 32 + (index + 0.5) * lineHeight,
      width - 54
    )
  );
}
