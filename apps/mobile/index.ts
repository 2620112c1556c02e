// First, because a start in the background loads no route, and an undefined task is unregistered.
import './src/features/walks/receive-fixes';
import 'expo-router/entry';
