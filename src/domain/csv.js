import { meanRateUSvH, toUSv } from './dose';
import { toDegrees } from './fix';
import { formatIso } from './periodText';
import { QUARTER_HOUR_SEC, floorTo } from './time';

// Plain ASCII, which every spreadsheet reads without being told an encoding.
export const CSV_HEADER =
  'time,rate_uSv_per_h,dose_uSv,lat_deg,lon_deg,alarm\r\n';

// Over a month of 5 s rows, rounding then moves the sum by under 0.00003 µSv.
const DOSE_DECIMALS = 10;

const twoDigits = value => String(value).padStart(2, '0');

// Looking up a zone's offset is slow, and it only changes on a quarter hour.
function createIsoFormatter(zone) {
  let quarter = null;
  return atSec => {
    const startSec = floorTo(atSec, QUARTER_HOUR_SEC);
    if (quarter?.startSec !== startSec) {
      const [, dateAndHour, minute, offset] = /^(.+T\d\d):(\d\d):00(.+)$/.exec(
        formatIso(startSec, zone),
      );
      quarter = { startSec, dateAndHour, minute: Number(minute), offset };
    }
    const minute = quarter.minute + Math.floor((atSec - startSec) / 60);
    return `${quarter.dateAndHour}:${twoDigits(minute)}:${twoDigits(atSec % 60)}${quarter.offset}`;
  };
}

/** No cell holds text that a person typed, so none needs quoting. */
export function csvRows(readings, placesById, zone) {
  const isoTime = createIsoFormatter(zone);
  return readings
    .map(reading => {
      const place = placesById.get(reading.id);
      const cells = [
        isoTime(reading.takenAtSec),
        meanRateUSvH(reading).toFixed(3),
        toUSv(reading.doseNSvHSec).toFixed(DOSE_DECIMALS),
        place ? toDegrees(place.latMicrodeg) : '',
        place ? toDegrees(place.lonMicrodeg) : '',
        reading.isAlarm ? 1 : 0,
      ];
      return `${cells.join(',')}\r\n`;
    })
    .join('');
}
