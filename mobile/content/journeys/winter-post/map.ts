// Generated from art/scenes/winter-post/route.ts by `npm run render-art`.
import type { JourneyMap } from '@/domain/journey';

export const map: JourneyMap = {
  sceneHeight: 2300,
  pathSvg:
    'M196 2182C217 2170 242 2172 250 2150C256 2134 248 2119 236 2106C215 2084 183 2099 160 2078C142 2062 132 2044 132 2020C132 1993 124 1972 140 1950C160 1922 199 1937 222 1912C239 1894 246 1875 246 1850C246 1824 251 1804 236 1782C219 1757 187 1765 168 1742C153 1724 146 1708 146 1684C146 1656 148 1637 160 1612C173 1584 197 1576 212 1548C224 1526 232 1511 232 1486C232 1462 227 1446 216 1424C202 1397 180 1389 166 1362C155 1340 148 1325 148 1300C148 1272 146 1251 160 1226C174 1202 202 1203 218 1180C231 1161 238 1145 238 1122C238 1094 271 1083 268 1056C267 1045 260 1037 250 1032C223 1018 199 1038 170 1030C158 1027 141 1027 140 1014C139 1001 160 1003 168 992C175 983 176 975 178 964C181 946 178 934 178 916C178 886 164 865 174 836C182 812 205 808 218 786C231 764 240 748 240 722C240 691 253 668 240 640C229 618 205 619 190 600C176 582 164 569 164 546C164 519 150 501 160 476C169 455 192 455 204 436C214 420 220 407 220 388',
  milestones: [
    { pathEnd: 0.11405, labelSide: 'left', landmark: { x: 240, y: 1992 } },
    { pathEnd: 0.21512, labelSide: 'right', landmark: { x: 138, y: 1822 } },
    { pathEnd: 0.30796, labelSide: 'left', landmark: { x: 244, y: 1660 } },
    { pathEnd: 0.40468, labelSide: 'right', landmark: { x: 118, y: 1474 } },
    { pathEnd: 0.49576, labelSide: 'left', landmark: { x: 256, y: 1268 } },
    { pathEnd: 0.58832, labelSide: 'right', landmark: { x: 146, y: 1098 } },
    { pathEnd: 0.73567, labelSide: 'left', landmark: { x: 222, y: 884 } },
    { pathEnd: 0.82982, labelSide: 'right', landmark: { x: 136, y: 684 } },
    { pathEnd: 0.92068, labelSide: 'left', landmark: { x: 244, y: 512 } },
    { pathEnd: 1, labelSide: 'right', landmark: { x: 156, y: 336 } },
  ],
};
