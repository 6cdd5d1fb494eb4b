-- Public map data. No table here refers to an account or records a query.

CREATE TABLE geo_regions (
  -- Also names the region's road graph directory. Each import assigns a new id.
  id uuid PRIMARY KEY,
  name text NOT NULL UNIQUE,
  -- x is longitude and y is latitude.
  bounds box NOT NULL,
  street_count integer NOT NULL,
  address_count integer NOT NULL,
  venue_count integer NOT NULL,
  has_road_graph boolean NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);

-- Text search covers streets, not addresses: there are about 25 times fewer of them.
CREATE TABLE geo_places (
  id bigserial PRIMARY KEY,
  -- Null for the bundled towns.
  region_id uuid REFERENCES geo_regions ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('street', 'venue', 'town')),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  importance real NOT NULL,
  name_key text NOT NULL,
  -- The words of the name, and a street's postcodes.
  name_terms tsvector NOT NULL,
  -- name_terms, and the words of the surrounding districts, towns, state and country.
  all_terms tsvector NOT NULL,
  name text NOT NULL,
  detail text NOT NULL,
  town_name text NOT NULL,
  country_code text NOT NULL
);
CREATE INDEX geo_places_terms_index ON geo_places USING gin (name_terms, all_terms);
CREATE INDEX geo_places_region_index ON geo_places (region_id) WHERE region_id IS NOT NULL;
CREATE INDEX geo_places_town_name_index ON geo_places (name_key) WHERE kind = 'town';

CREATE TABLE geo_houses (
  street_id bigint NOT NULL REFERENCES geo_places ON DELETE CASCADE,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- The leading integer of the house number.
  number_value integer NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  number_label text NOT NULL,
  postcode text NOT NULL
);
CREATE INDEX geo_houses_street_index ON geo_houses (street_id);
CREATE INDEX geo_houses_number_index ON geo_houses (number_key) INCLUDE (street_id, lat, lng);

-- The dictionary for spelling correction. A word that outlives its region matches nothing.
CREATE TABLE geo_words (
  word text COLLATE "C" PRIMARY KEY
);
