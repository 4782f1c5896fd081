export interface StoredPhoto {
  id: string;
  ownerId: string;
  /** JPEG bytes. */
  image: Uint8Array;
  thumbnail: Uint8Array;
  createdAt: Date;
}

export interface PhotoDocuments {
  photos: StoredPhoto;
}
