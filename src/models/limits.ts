export const LIMITS = {
  catalogNameLength: 60,
  locationLength: 80,
  partCodeLength: 40,
  descriptionLength: 200,
  notesLength: 2000,
  quantity: 999_999,
  photosPerItem: 6,
  photoSidePixels: 1600,
  visibleMovements: 50,
  pageSize: 50,
} as const;
