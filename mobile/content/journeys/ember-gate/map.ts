// Generated from art/scenes/ember-gate/route.ts by `npm run render-art`.
import type { JourneyMap } from '@/domain/journey';

export const map: JourneyMap = {
  sceneHeight: 2200,
  pathSvg:
    'M226 2086C234 2067 249 2056 246 2036C243 2012 220 2006 208 1984C200 1968 195 1957 192 1940C188 1921 190 1909 190 1890C190 1863 199 1847 200 1820C201 1799 191 1785 196 1764C201 1745 217 1740 224 1722C233 1701 236 1685 236 1662C236 1634 250 1618 250 1590C250 1563 251 1544 238 1520C226 1499 203 1498 190 1478C177 1459 172 1443 172 1420C172 1393 170 1375 178 1350C188 1320 208 1308 222 1280C234 1256 246 1241 246 1214C246 1188 247 1167 232 1146C214 1120 179 1129 160 1104C146 1086 146 1069 146 1046C146 1010 91 1002 96 966C98 952 111 947 124 940C161 921 200 944 232 918C254 900 262 877 262 848C262 820 266 798 248 776C229 753 197 767 176 746C158 729 150 711 150 686C150 657 130 641 132 612C133 593 137 579 150 566C171 545 201 557 222 536C238 520 244 503 244 480C244 463 246 450 236 436C224 420 203 427 190 412C178 397 176 383 176 364',
  milestones: [
    { pathEnd: 0.10165, labelSide: 'left', landmark: { x: 232, y: 1864 } },
    { pathEnd: 0.2137, labelSide: 'right', landmark: { x: 112, y: 1622 } },
    { pathEnd: 0.34062, labelSide: 'left', landmark: { x: 182, y: 1352 } },
    { pathEnd: 0.44554, labelSide: 'right', landmark: { x: 130, y: 1190 } },
    { pathEnd: 0.54676, labelSide: 'left', landmark: { x: 262, y: 996 } },
    { pathEnd: 0.70067, labelSide: 'right', landmark: { x: 170, y: 826 } },
    { pathEnd: 0.80456, labelSide: 'left', landmark: { x: 270, y: 634 } },
    { pathEnd: 0.93009, labelSide: 'right', landmark: { x: 140, y: 478 } },
    { pathEnd: 1, labelSide: 'left', landmark: { x: 244, y: 340 } },
  ],
};
