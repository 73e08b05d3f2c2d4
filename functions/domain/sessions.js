import { getDistance } from 'geolib';
import { isDoubtfulCheckOut } from './hours/autoClose.js';

const NOWHERE = { lat: null, lng: null, outside_m: null };

/** Where a scan was made. `outside_m` is its distance from the branch, if past the radius. */
export function placeOfScan({ lat, lng }, branch) {
  if (lat === null) return NOWHERE;
  const metres = branch.lat === null ? 0 : getDistance({ lat, lng }, branch);
  return { lat, lng, outside_m: metres > branch.radius_m ? metres : null };
}

export const NO_CHECK_OUT_SCAN = {
  out_branch_id: null,
  out_lat: null,
  out_lng: null,
  out_outside_m: null,
  doubtful_check_out: false,
};

export const newSession = ({ id, time, branchId, company, deviceId = null, place = NOWHERE }) => ({
  id,
  branch_id: branchId,
  device_id: deviceId,
  grace_minutes: company.grace_minutes,
  review_overtime_minutes: company.review_overtime_minutes,
  check_in: time,
  in_lat: place.lat,
  in_lng: place.lng,
  in_outside_m: place.outside_m,
  check_out: null,
  auto_closed: false,
  ...NO_CHECK_OUT_SCAN,
});

export const closedSession = (session, { time, shifts, branchId = null, place = NOWHERE }) => ({
  ...session,
  check_out: time,
  out_branch_id: branchId,
  out_lat: place.lat,
  out_lng: place.lng,
  out_outside_m: place.outside_m,
  doubtful_check_out: isDoubtfulCheckOut(session, shifts, time),
});
