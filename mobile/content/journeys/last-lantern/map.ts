// Generated from art/scenes/last-lantern/route.ts by `npm run render-art`.
import type { JourneyMap } from '@/domain/journey';

export const map: JourneyMap = {
  sceneHeight: 1520,
  pathSvg:
    'M232 1405C243 1389 263 1382 262 1362C261 1341 242 1333 225 1322C203 1308 179 1317 160 1300C144 1285 136 1270 136 1248C136 1221 122 1205 112 1180C105 1163 86 1153 92 1136C98 1118 118 1118 136 1112C158 1105 176 1117 196 1106C216 1094 232 1079 232 1056C232 1032 259 1024 262 1000C264 983 262 970 250 958C228 937 196 957 172 938C154 924 144 907 144 884C144 854 119 840 118 810C117 791 117 775 130 762C151 741 181 759 205 742C224 728 238 713 238 690C238 667 267 659 268 636C268 621 262 609 250 600C229 583 202 600 180 584C162 570 150 555 150 532C150 508 138 492 146 470C152 453 163 446 178 436C193 426 210 431 222 418C234 404 236 390 236 372',
  milestones: [
    { pathEnd: 0.15774, labelSide: 'left', landmark: { x: 214, y: 1222 } },
    { pathEnd: 0.35588, labelSide: 'right', landmark: { x: 146, y: 1044 } },
    { pathEnd: 0.52432, labelSide: 'left', landmark: { x: 244, y: 848 } },
    { pathEnd: 0.70466, labelSide: 'right', landmark: { x: 128, y: 672 } },
    { pathEnd: 0.86316, labelSide: 'left', landmark: { x: 232, y: 508 } },
    { pathEnd: 1, labelSide: 'right', landmark: { x: 152, y: 312 } },
  ],
};
