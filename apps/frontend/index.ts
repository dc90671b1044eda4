import "@expo/metro-runtime";
import { ctx } from "expo-router/_ctx";
import { deviceServices, startApp } from "./src";

startApp(ctx, deviceServices);
