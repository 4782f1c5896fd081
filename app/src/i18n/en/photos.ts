export const photoStrings = {
  position: "{{number}} of {{count}}",
  photo: "Photo {{number}} of {{count}}",
  takePhoto: "Take photo",
  choose: "Choose",
  choosePhotos: "Choose photos",
  remove: "Remove photo {{number}}",
  retry: "Retry",
  retryUpload: "Retry upload of photo {{number}}",
  uploadingPhoto: "Uploading photo {{number}}",
  progress: "Uploading · {{uploadedCount}} of {{count}} done",
  failed_one: "A photo didn't upload. Retry it or remove it.",
  failed_other: "{{count}} photos didn't upload. Retry them or remove them.",
  limitReached_one: "You can add one photo.",
  limitReached_other: "You can add up to {{count}} photos.",
  viewer: {
    close: "Close photo",
    previous: "Previous photo",
    next: "Next photo",
    unavailable: "This photo couldn't be loaded.",
  },
  cameraRefusal: {
    title: "Camera access is off",
    message: "To take a photo, allow the camera in Settings. You can also go on without photos.",
  },
  libraryRefusal: {
    title: "Photo access is off",
    message: "To choose photos, allow photo access in Settings. You can also go on without photos.",
  },
} as const;

export const photoErrors = {
  photo_upload_failed: "A photo didn't upload. Try again, or remove it. Nothing was lost.",
} as const;
