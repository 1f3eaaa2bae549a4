"""Imports every table model, so that `metadata` describes the complete schema."""

from sqlmodel import SQLModel

import app.addresses.models
import app.analytics.models
import app.changes.models
import app.complexes.models
import app.imports.models
import app.jobs.models
import app.lines.models
import app.projects.models
import app.publishing.models
import app.regions.models
import app.search.models

metadata = SQLModel.metadata
