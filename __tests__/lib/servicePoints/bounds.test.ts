import {
  createBounds,
  getSpanAtZoom,
  toViewport,
  updateViewport,
} from '@/lib/servicePoints/bounds';

const WIDTH = 390;

const getViewport = (lng: number, zoom: number) =>
  toViewport(createBounds({ lat: 41, lng }, getSpanAtZoom(zoom, WIDTH)), WIDTH);

it('recovers the zoom level from the bounds', () => {
  expect(getViewport(29, 14).zoom).toBe(14);
});

it('gives the same viewport after a small pan', () => {
  expect(getViewport(29.0001, 14)).toEqual(getViewport(29, 14));
});

it('stays within valid coordinates when the whole world is visible', () => {
  const viewport = toViewport({ west: -400, east: 400, south: -120, north: 120 }, WIDTH);

  expect(viewport).toEqual({ west: -180, east: 180, south: -90, north: 90, zoom: 0 });
});

describe('updateViewport', () => {
  const span = getSpanAtZoom(14, WIDTH);
  const viewport = toViewport(createBounds({ lat: 41, lng: 29 }, span, span), WIDTH);

  it('keeps a viewport that covers the new bounds', () => {
    expect(updateViewport(viewport, createBounds({ lat: 41, lng: 29 }, span), WIDTH)).toBe(
      viewport,
    );
  });

  it('follows bounds that leave the viewport', () => {
    const bounds = createBounds({ lat: 41, lng: 29 + span }, span);

    expect(updateViewport(viewport, bounds, WIDTH)).toEqual(toViewport(bounds, WIDTH));
  });

  it('follows a change of zoom level', () => {
    const bounds = createBounds({ lat: 41, lng: 29 }, span / 2);

    expect(updateViewport(viewport, bounds, WIDTH).zoom).toBe(15);
  });
});
