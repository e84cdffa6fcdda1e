import 'expo-router/entry';
import './features/startup/background-task';
