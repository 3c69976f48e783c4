// Stand-ins for the native modules that jest-expo lacks. Each library's own JavaScript runs above them.
import { NativeModules, Platform } from "react-native";

import type { SqlValue } from "@/services/interfaces/sqlConnection";

import { openNodeSqlConnection } from "../support/nodeSqlConnection";

class NativeDatabase {
  connection = openNodeSqlConnection(":memory:");
  execAsync = this.connection.executeScript;
  closeAsync = this.connection.close;

  async initAsync() {}

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
  }
}

/** Follows SQLiteModule.swift: `runAsync` returns the first row, and `getAllAsync` the others. */
class NativeStatement {
  sql = "";
  rows: SqlValue[][] = [];
  getAllAsync = async () => this.rows.slice(1);
  getColumnNamesAsync = async () => [];
  finalizeAsync = async () => {};

  async runAsync({ connection }: NativeDatabase, parameters: Record<string, SqlValue>) {
    this.rows = await connection.executeStatement(this.sql, Object.values(parameters));
    return { firstRowValues: this.rows[0] ?? [] };
  }
}

async function getUndeterminedPermission() {
  return { status: "undetermined", granted: false, canAskAgain: true };
}

Object.assign(globalThis.expo.modules, {
  DocumentTree: {},
  ExpoAudio: {
    AudioPlayer: class {},
    AudioRecorder: class {},
    getRecordingPermissionsAsync: getUndeterminedPermission,
  },
  ExpoContactsNext: { Contact: class {} },
  ExpoGo: false, // jest-expo would otherwise present itself as Expo Go.
  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoNotificationPermissionsModule: { getPermissionsAsync: getUndeterminedPermission },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners: () => {} },
  ExpoSpeechRecognition: { getSpeechRecognizerPermissionsAsync: getUndeterminedPermission },
  ExpoSQLite: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: "/SQLite",
    ensureDatabasePathExistsAsync: async () => {},
  },
  ICloudMetadata: { getAccountId: async () => null, openContainer: async () => false },
});

// react-native-cloud-storage is linked on iOS only.
if (Platform.OS === "ios") NativeModules.CloudStorageCloudKit = { isCloudAvailable: async () => false };

Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
