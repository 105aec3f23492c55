// Generated from art/scenes/camino-sarria/route.ts by `npm run render-art`.
import type { JourneyMap } from '@/domain/journey';

export const map: JourneyMap = {
  sceneHeight: 2420,
  pathSvg:
    'M128 2305C111 2289 95 2283 84 2262C75 2245 66 2230 74 2212C82 2194 101 2192 120 2186C155 2175 182 2193 215 2178C243 2165 272 2152 272 2122C272 2083 273 2052 248 2022C225 1994 187 2009 160 1985C141 1968 128 1951 128 1925C128 1896 123 1877 112 1850C104 1832 80 1825 84 1806C88 1786 108 1781 128 1774C161 1762 187 1783 220 1770C249 1759 282 1749 282 1718C282 1682 279 1654 254 1628C229 1602 193 1621 165 1598C145 1582 132 1565 132 1540C132 1501 136 1472 160 1440C180 1413 215 1419 236 1392C252 1371 258 1352 258 1325C258 1293 281 1277 282 1245C283 1220 284 1199 268 1180C242 1150 203 1165 170 1142C148 1126 124 1115 124 1088C124 1054 123 1026 146 1000C171 971 211 987 240 962C259 946 274 930 274 905C274 875 276 853 262 826C253 809 234 808 226 790C217 769 222 753 222 730C222 706 250 696 250 672C250 656 243 645 232 634C216 618 191 628 178 610C164 591 172 572 172 548C172 523 186 508 204 492C225 473 253 483 272 462C281 452 288 440 282 428C273 410 247 422 232 408C220 398 212 388 212 372',
  milestones: [
    { pathEnd: 0.12414, labelSide: 'right', landmark: { x: 198, y: 2084 } },
    { pathEnd: 0.22067, labelSide: 'left', landmark: { x: 212, y: 1900 } },
    { pathEnd: 0.35101, labelSide: 'right', landmark: { x: 196, y: 1700 } },
    { pathEnd: 0.44372, labelSide: 'left', landmark: { x: 218, y: 1508 } },
    { pathEnd: 0.53886, labelSide: 'right', landmark: { x: 142, y: 1268 } },
    { pathEnd: 0.65686, labelSide: 'left', landmark: { x: 222, y: 1068 } },
    { pathEnd: 0.75064, labelSide: 'right', landmark: { x: 182, y: 884 } },
    { pathEnd: 0.81893, labelSide: 'right', landmark: { x: 140, y: 712 } },
    { pathEnd: 0.90146, labelSide: 'right', landmark: { x: 100, y: 506 } },
    { pathEnd: 1, labelSide: 'left', landmark: { x: 286, y: 332 } },
  ],
};
