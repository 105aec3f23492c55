import * as kit from '../../kit';

export function paintCoast(canvas: kit.Canvas): void {
  const foamColor = '#fffaf0';
  kit.paintRidge(canvas, kit.parsePoints('230,256 280,238 320,243 360,222 410,230'), '#b9a5ac', 10);
  kit.paintWater(canvas, kit.parsePoints('0,255 390,255 390,900 0,900'), {
    colors: ['#c3c9bf', '#62a9bb', '#3f93b0', '#3689a6', '#4aa3b0'],
    foamColor,
  });
  kit.paintGlitter(canvas, 104, 255, 170, '#fff0c2');
  const outline =
    '430,338 350,330 300,346 240,340 188,356 180,384 206,402 196,428 222,444 196,466 150,478 116,508 60,516 38,540 62,562 118,566 146,590 150,622 178,646 160,668 110,676 92,698 120,712 196,716 198,770 186,812 120,900 430,900';
  kit.paintPlateau(canvas, kit.parsePoints(outline), ['#bdbb7c', '#8fae5c'], {
    height: 27,
    color: '#cfa784',
    foamColor,
  });
  for (const [x, y, width, height] of [
    [150, 418, 16, 13],
    [134, 424, 9, 6],
    [24, 602, 18, 19],
    [44, 612, 11, 8],
    [104, 640, 12, 9],
  ]) {
    kit.paintLayer(canvas, 'ground', kit.drawEllipse(x, y, width * 0.85, 3.6, foamColor, 0.7));
    kit.placeSprite(canvas, x, y, kit.drawRock(canvas.random, width, height, '#b8957c'));
  }
  kit.placeSprite(canvas, 52, 400, kit.drawBoat('#8c4a3c', '#fff6e2'), { scale: 0.7 });
  kit.placeSprite(canvas, 42, 680, kit.drawBoat('#2f5f8c', '#fff6e2'), { scale: 0.9 });
  kit.placeSprite(canvas, 88, 776, kit.drawBoat('#d1483a'), { scale: 0.8 });
  kit.placeSprite(canvas, 148, 782, kit.drawBoat('#f0c04a'), { scale: 0.7 });
  kit.paintBirds(canvas, 30, 462, 3, '#ffffff');
}
