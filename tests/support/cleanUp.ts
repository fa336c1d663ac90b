import { removeServers } from './server';

afterAll(removeServers);
