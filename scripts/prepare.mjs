// npm runs this before packing and after installing from git, so the package holds what it serves.
import { buildStale } from './build.mjs';

if (!process.env.DOGLIFE_BUILDS_LATER) await buildStale({ app: true });
