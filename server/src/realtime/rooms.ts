export const SHIPMENT_ROOM_PREFIX = 'shipment:';

export const getShipmentRoom = (trackingNo: string) => SHIPMENT_ROOM_PREFIX + trackingNo;
export const getMemberRoom = (userId: string) => `member:${userId}`;
export const getTokenRoom = (tokenHash: string) => `token:${tokenHash}`;
