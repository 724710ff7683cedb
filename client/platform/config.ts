/** The default reaches `npm start` from the iOS simulator, or from Android after `adb reverse`. */
export const apiUrl = process.env.EXPO_PUBLIC_API_URL || "http://127.0.0.1:5000";
