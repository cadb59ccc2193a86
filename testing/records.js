import { join } from 'node:path';

import { DATABASE_NAME } from '@/db/connection';
import { database } from '@/db/database';
import { saveExam } from '@/db/exams';
import { saveProfile } from '@/db/profiles';

import { phoneFolder } from './phoneFolder';
import { sampleExam, samplePerson } from './samples';

export const databaseFile = () => join(phoneFolder(), 'SQLite', DATABASE_NAME);

export const storePerson = (values) => saveProfile(database, samplePerson(values));

export const storeExam = (person, values) =>
	saveExam(database, sampleExam({ profileId: person.id, ...values }));

export const selectAll = (query) => database.read((sql) => sql.getAllAsync(query));

export const runSql = (source) => database.read((sql) => sql.execAsync(source));
