/**
 * The interface between the app and the device. Each entry point passes one
 * `Services` object to `App`.
 *
 * A failure rejects with a `ServiceError`. A dialog that the user dismisses is
 * not a failure: it resolves with `null` or `false`.
 *
 * @typedef {object} Services
 * @property {string} apiBaseUrl Has no trailing slash.
 * @property {AudioPlayerService} audioPlayer
 * @property {BillingService} billing
 * @property {import('react').ComponentType<CameraViewProps>} CameraView
 * @property {{ copyText(text: string): void }} clipboard
 * @property {{ getLanguage(): 'ur' | 'en' }} deviceLocale
 * @property {FileService} files
 * @property {{ trigger(type: HapticType): void }} haptics
 * @property {MediaCacheService} mediaCache
 * @property {MediaLibraryService} mediaLibrary
 * @property {NetworkStatusService} networkStatus
 * @property {NotificationService} notifications
 * @property {PasskeyService} passkeys
 * @property {PermissionService} permissions
 * @property {PickerService} pickers
 * @property {RecorderService} recorder
 * @property {SharingService} sharing
 * @property {{ hide(): Promise<void> }} splashScreen
 * @property {import('redux-persist').Storage} storage
 * @property {TokenStoreService} tokenStore
 * @property {import('react').ComponentType<VideoViewProps>} VideoView
 */

/**
 * @typedef {{ uri: string, name: string, type: string, size: number }} LocalFile
 * @typedef {{ url: string, headers: Record<string, string> }} DownloadRequest
 * @typedef {{ plan: string, periodEnd: string, receipt: string }} Entitlement
 * @typedef {'impactLight' | 'impactMedium' | 'selection' | 'notificationSuccess' | 'notificationError'} HapticType
 * @typedef {'camera' | 'microphone' | 'photoLibrary' | 'notifications'} PermissionName
 * @typedef {'granted' | 'denied' | 'unavailable'} PermissionStatus
 * @typedef {() => void} Unsubscribe
 */

/**
 * Plays one clip at a time: `play` stops the previous clip.
 *
 * @typedef {object} AudioPlayerService
 * @property {(clip: { uri: string, onProgress?(positionSeconds: number): void }) => Promise<'ended' | 'stopped'>} play
 *   Settles when playback is over. Rejects with `playback_failed`.
 * @property {() => Promise<void>} pause
 * @property {() => Promise<void>} resume
 * @property {(positionSeconds: number) => Promise<void>} seekTo
 * @property {() => Promise<void>} stop
 */

/**
 * @typedef {object} BillingService
 * @property {() => Promise<{ id: string, price: string | null }[]>} getPlans
 *   `price` is the formatted monthly price, or `null` if the plan is not for sale.
 * @property {(planId: string, userId: string) => Promise<Entitlement | null>} purchase
 *   Rejects with `purchase_refused` or `purchases_unavailable`.
 * @property {(userId: string) => Promise<Entitlement | null>} restore
 * @property {() => Promise<void>} openManage
 */

/**
 * @typedef {object} CameraViewProps
 * @property {import('react').Ref<{ capturePhoto(options: { isFlashEnabled: boolean }): Promise<LocalFile> }>} ref
 * @property {'back' | 'front'} position
 * @property {boolean} isActive
 * @property {(camera: { hasFlash: boolean }) => void} onReady
 * @property {(error: Error) => void} onError
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} style
 */

/**
 * @typedef {object} FileService
 * @property {(file: LocalFile) => unknown} createFormPart Returns the value for `FormData.append`.
 * @property {(uri: string) => Promise<void>} deleteFile Never rejects.
 */

/**
 * @typedef {object} MediaCacheService
 * @property {(url: string) => string | null} getCachedUri
 * @property {(request: DownloadRequest) => Promise<string>} resolveUri
 *   Resolves with a local URI. Rejects with `download_failed`.
 * @property {(url: string) => Promise<void>} remove
 * @property {() => Promise<void>} clear
 */

/**
 * @typedef {object} MediaLibraryService
 * @property {(media: { uri: string, kind: 'image' | 'video' | 'audio', name: string }) => Promise<boolean>} save
 *   Rejects with `permission_denied` or `save_failed`.
 */

/**
 * @typedef {object} NetworkStatusService
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe
 *   Calls `listener` with the current status and after each change.
 */

/**
 * @typedef {object} NotificationService
 * @property {(notification: { id: string, title: string, body: string, channelName: string, data: Record<string, string> }) => Promise<void>} show
 * @property {(listener: (data: Record<string, string>) => void) => Unsubscribe} subscribeToPress
 * @property {() => Promise<void>} clearAll
 */

/**
 * Options and credentials are WebAuthn JSON with base64url binary fields.
 *
 * @typedef {object} PasskeyService
 * @property {() => boolean} isSupported
 * @property {(options: object) => Promise<object | null>} createCredential
 * @property {(options: object) => Promise<object | null>} getAssertion
 */

/**
 * @typedef {object} PermissionService
 * @property {(name: PermissionName) => Promise<PermissionStatus>} check
 *   Never prompts, and reports a permission that was not yet requested as `denied`.
 * @property {(name: PermissionName) => Promise<PermissionStatus>} request
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} PickerService
 * @property {() => Promise<LocalFile | null>} pickPhoto
 * @property {() => Promise<LocalFile | null>} pickDocument
 * @property {() => Promise<LocalFile | null>} pickAudio
 */

/**
 * Calls take effect in order, so `stop` and `cancel` may follow a pending `start`.
 *
 * @typedef {object} RecorderService
 * @property {(options: { onProgress(progress: { elapsedMs: number, levelDb: number }): void }) => Promise<void>} start
 * @property {() => Promise<LocalFile>} stop
 * @property {() => Promise<void>} cancel Discards the recording, if any. Never rejects.
 */

/**
 * @typedef {object} SharingService
 * @property {(text: string) => Promise<void>} shareText
 * @property {(file: { uri: string, name: string, type: string }) => Promise<void>} shareFile
 * @property {(download: DownloadRequest & { name: string, type: string }) => Promise<void>} shareDownload
 */

/**
 * @typedef {object} TokenStoreService
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} saveToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * @typedef {object} VideoViewProps
 * @property {import('react').Ref<{ seekTo(positionSeconds: number): void, enterFullscreen(): void }>} ref
 * @property {string} uri
 * @property {'contain' | 'cover'} resizeMode
 * @property {boolean} isPaused
 * @property {(progress: { positionSeconds: number }) => void} onProgress
 * @property {() => void} onEnd
 * @property {(error: Error) => void} onError
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} style
 */

export {};
