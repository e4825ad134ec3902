//! The tables that `migrations/` creates, in the format of `diesel print-schema`.

diesel::table! {
    auth_sessions (id) {
        id -> Text,
        user_id -> Text,
        expires_at -> BigInt,
    }
}

diesel::table! {
    free_slots (byte_count, slot_id) {
        byte_count -> Integer,
        slot_id -> Integer,
    }
}

diesel::table! {
    group_maps (group_id) {
        group_id -> Text,
        map_id -> Text,
        set_by -> Nullable<Text>,
        set_at -> BigInt,
    }
}

diesel::table! {
    groups (id) {
        id -> Text,
        name -> Text,
        creator_id -> Text,
        invite_code -> Text,
        revision -> BigInt,
        created_at -> BigInt,
    }
}

diesel::table! {
    map_areas (map_id, id) {
        map_id -> Text,
        id -> Text,
        floor_id -> Text,
        name -> Text,
    }
}

diesel::table! {
    map_documents (map_id) {
        map_id -> Text,
        document -> Text,
    }
}

diesel::table! {
    map_floors (map_id, id) {
        map_id -> Text,
        id -> Text,
        width_px -> Integer,
        height_px -> Integer,
    }
}

diesel::table! {
    map_version_counters (map_id) {
        map_id -> Text,
        last_version -> Integer,
    }
}

diesel::table! {
    maps (id) {
        id -> Text,
        name -> Text,
        place_name -> Text,
        version -> Integer,
        file_bytes -> BigInt,
        floor_count -> Integer,
        thumbnail_url -> Text,
        search_text -> Text,
        content_hash -> Binary,
    }
}

diesel::table! {
    meeting_points (group_id) {
        group_id -> Text,
        map_id -> Text,
        map_version -> Integer,
        floor_id -> Text,
        area_id -> Nullable<Text>,
        x -> Nullable<Double>,
        y -> Nullable<Double>,
        label -> Nullable<Text>,
        set_by -> Nullable<Text>,
        set_at -> BigInt,
    }
}

diesel::table! {
    memberships (group_id, user_id) {
        group_id -> Text,
        user_id -> Text,
        color -> Text,
        arrivals_on -> Bool,
        joined_at -> BigInt,
    }
}

diesel::table! {
    settings (name) {
        name -> Text,
        value -> Text,
    }
}

diesel::table! {
    share_sessions (group_id, user_id) {
        group_id -> Text,
        user_id -> Text,
        id -> Text,
        auth_session_id -> Text,
        state -> Text,
        started_at -> BigInt,
        ends_at -> Nullable<BigInt>,
    }
}

diesel::table! {
    sign_in_codes (phone_key) {
        phone_key -> Text,
        code_hash -> Text,
        attempt_count -> Integer,
        expires_at -> BigInt,
    }
}

diesel::table! {
    users (id) {
        id -> Text,
        phone_hash_prefix -> Text,
        phone_hash_slot_id -> Integer,
        display_name_slot_id -> Nullable<Integer>,
        push_token_slot_id -> Nullable<Integer>,
        created_at -> BigInt,
    }
}

diesel::table! {
    value_slots (id) {
        id -> Integer,
        value -> Text,
    }
}

diesel::joinable!(auth_sessions -> users (user_id));
diesel::joinable!(group_maps -> groups (group_id));
diesel::joinable!(group_maps -> users (set_by));
diesel::joinable!(groups -> users (creator_id));
diesel::joinable!(map_documents -> maps (map_id));
diesel::joinable!(map_floors -> maps (map_id));
diesel::joinable!(meeting_points -> groups (group_id));
diesel::joinable!(meeting_points -> users (set_by));
diesel::joinable!(memberships -> groups (group_id));
diesel::joinable!(memberships -> users (user_id));

diesel::allow_tables_to_appear_in_same_query!(
    auth_sessions,
    free_slots,
    group_maps,
    groups,
    map_areas,
    map_documents,
    map_floors,
    map_version_counters,
    maps,
    meeting_points,
    memberships,
    settings,
    share_sessions,
    sign_in_codes,
    users,
    value_slots,
);
