// In the coordinates of the hand shapes: the handle is at the origin, and the head is above it.
import { range } from 'd3-array';

/** SVG path data. `outline` is filled by the even-odd rule. */
export interface EquipmentShape {
  outline: string;
  details: string;
}

/** The ellipse inside a racket's frame. */
interface StringBed {
  centerY: number;
  radiusX: number;
  radiusY: number;
}

/** Offsets from the centre of the string bed, as fractions of its radius. */
const MAIN_STRING_OFFSETS = range(-0.8, 0.9, 0.2);
const CROSS_STRING_OFFSETS = range(-0.9, 0.95, 0.15);

function buildRacket(frame: string, { centerY, radiusX, radiusY }: StringBed): EquipmentShape {
  const mainStrings = MAIN_STRING_OFFSETS.map((offset) => {
    const halfLength = radiusY * Math.sqrt(1 - offset ** 2);
    return `M${offset * radiusX} ${centerY - halfLength}v${2 * halfLength}`;
  });
  const crossStrings = CROSS_STRING_OFFSETS.map((offset) => {
    const halfLength = radiusX * Math.sqrt(1 - offset ** 2);
    return `M${-halfLength} ${centerY + offset * radiusY}h${2 * halfLength}`;
  });
  const arc = `A${radiusX} ${radiusY} 0 0 0`;

  return {
    outline: `${frame}M${-radiusX} ${centerY}${arc} ${radiusX} ${centerY}${arc} ${-radiusX} ${centerY}Z`,
    details: [...mainStrings, ...crossStrings].join(''),
  };
}

export const TENNIS_RACKET = buildRacket(
  'M-14 74H14L12 62V-100C12 -124 24 -146 42 -168C80 -214 66 -306 0 -306C-66 -306 -80 -214 -42 -168C-24 -146 -12 -124 -12 -100V62ZM0 -116C4 -130 11 -143 19 -153Q0 -147 -19 -153C-11 -143 -4 -130 0 -116Z',
  { centerY: -228, radiusX: 55, radiusY: 70 },
);

export const BADMINTON_RACKET = buildRacket(
  'M-12 74H12L10 62V-92L2.5 -112V-194C30 -196 49 -226 49 -260C49 -294 28 -314 0 -314C-28 -314 -49 -294 -49 -260C-49 -226 -30 -196 -2.5 -194V-112L-10 -92V62Z',
  { centerY: -255, radiusX: 44, radiusY: 55 },
);

export const PADDLE: EquipmentShape = {
  outline:
    'M-17 96H17L13 30C14 16 30 10 46 0C100 -36 92 -160 0 -160C-92 -160 -100 -36 -46 0C-30 10 -14 16 -13 30Z',
  details: 'M-48 -12C-90 -50 -80 -152 0 -152C80 -152 90 -50 48 -12Z',
};

export const BAT: EquipmentShape = {
  outline:
    'M-10 76C-22 78 -22 90 -10 90H10C22 90 22 78 10 76V-70C11 -130 24 -170 25 -230V-290C25 -312 -25 -312 -25 -290V-230C-24 -170 -11 -130 -10 -70Z',
  details:
    'M-25 -288Q0 -278 25 -288M-17 -150Q0 -144 17 -150M-18 -158Q0 -152 18 -158M-10 -212A10 24 0 0 0 10 -212A10 24 0 0 0 -10 -212Z',
};

export const CLUB: EquipmentShape = {
  outline:
    'M9 50H-9L-7 -100L-3 -104V-182L-5 -206C-6 -220 2 -226 12 -230C28 -236 52 -246 64 -244C78 -240 86 -212 76 -204C62 -196 24 -206 10 -204C5 -202 4 -194 3 -182V-104L7 -100Z',
  details: 'M-7 -100H7M-3 -182H3M68 -214L22 -211M66 -223L21 -217M63 -232L20 -223',
};
